import { useContext, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { ScrollPropsContext } from './ScreenBody';

/** Shows a loading, error or empty state instead of a list, with its padding and pull to refresh. */
export function ListPlaceholder({ children }: { children: ReactNode }): ReactElement {
  return <ScrollView {...useContext(ScrollPropsContext)}>{children}</ScrollView>;
}
