import type { ComponentType } from 'react';

export interface StackRoute {
  component: ComponentType;
  /** The header title. A screen can replace it through `StackScreen`. */
  title: string;
  /** The deep link after `salonside://`, such as `receipts/:receiptId`. Other params come from the query. */
  path?: string;
}

/** An area's stack screens, by the role that can open them. */
export type AreaRoutes<ParamList> = {
  [Audience in 'shared' | 'employee' | 'manager']?: { [Name in keyof ParamList]?: StackRoute };
};
