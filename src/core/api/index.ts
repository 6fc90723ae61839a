export { api } from './api';
export { checkServer } from './checkServer';
export { createId } from './createId';
export type {
  QueryParameters,
  RequestBody,
  ResponseBody,
  Role,
  Schema,
  Store,
  User,
} from './types';
