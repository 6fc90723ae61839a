import { Fragment, type ReactElement } from 'react';

import { useIsOnline } from '../../../stores/connectivity.store';
import { RowGroup, SectionHeader, SwitchRow } from '../../../ui';
import type { NotificationPreference } from '../notifications.service';
import { findTypeDetails, PREFERENCE_SECTIONS } from '../notificationTypes';
import { useSavePreference } from '../useNotificationPreferences';

interface PreferenceRowProps extends NotificationPreference {
  label: string;
  description: string;
}

function PreferenceRow({ type, enabled, label, description }: PreferenceRowProps): ReactElement {
  const isOnline = useIsOnline();
  const save = useSavePreference();

  function saveValue(value: boolean): void {
    // Two requests in flight could reach the server in either order.
    if (!save.isPending) {
      save.mutate({ type, enabled: value });
    }
  }

  return (
    <SwitchRow
      title={label}
      subtitle={description}
      value={save.isPending ? save.variables.enabled : enabled}
      disabled={!isOnline}
      onChange={saveValue}
    />
  );
}

function groupBySection(
  preferences: NotificationPreference[],
): { title: string; rows: PreferenceRowProps[] }[] {
  const rows = preferences.flatMap(preference => {
    const details = findTypeDetails(preference.type);
    return details ? [{ ...preference, ...details }] : [];
  });
  return PREFERENCE_SECTIONS.map(title => ({
    title,
    rows: rows.filter(row => row.section === title),
  })).filter(section => section.rows.length > 0);
}

export function PreferenceSections({
  preferences,
}: {
  preferences: NotificationPreference[];
}): ReactElement[] {
  return groupBySection(preferences).map(({ title, rows }) => (
    <Fragment key={title}>
      <SectionHeader title={title} />
      <RowGroup>
        {rows.map(row => (
          <PreferenceRow key={row.type} {...row} />
        ))}
      </RowGroup>
    </Fragment>
  ));
}
