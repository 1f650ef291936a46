import type { ReactElement } from 'react';

import { Field } from '@/components/Field';
import { Segmented } from '@/components/Segmented';
import { useAction } from '@/hooks/useAction';
import { useAppSelector } from '@/store/hooks';
import { selectPreferences, setPreferences } from '@/store/session';
import type { Preferences } from '@/types/engine';

type SettingName = Exclude<keyof Preferences, 'lastOpenedSiteId'>;

interface Props<Name extends SettingName> {
  name: Name;
  label: string;
  hint?: string;
  options: { value: Preferences[Name]; label: string }[];
}

export function PreferenceChoice<Name extends SettingName>({
  name,
  label,
  hint,
  options,
}: Props<Name>): ReactElement {
  const preferences = useAppSelector(selectPreferences);
  const { run, error } = useAction();
  return (
    <Field label={label} hint={hint} error={error}>
      <Segmented
        label={label}
        options={options}
        value={preferences[name]}
        onChange={(value) => run(setPreferences({ [name]: value }))}
      />
    </Field>
  );
}
