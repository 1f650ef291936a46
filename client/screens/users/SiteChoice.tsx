import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { SearchField } from '@/components/SearchField';
import { Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { useAppSelector } from '@/store/hooks';
import { selectAssignableSites } from '@/store/users';
import { foldText } from '@shared/rules/text';

const MOST_WITHOUT_SEARCH = 8;

interface Props {
  siteIds: string[];
  onChange: (siteIds: string[]) => void;
}

export function SiteChoice({ siteIds, onChange }: Props): ReactElement {
  const { t } = useI18n();
  const sites = useAppSelector(selectAssignableSites);
  const [search, setSearch] = useState('');
  const wanted = foldText(search.trim());
  const count = sites.filter(({ id }) => siteIds.includes(id)).length;
  const whenNone = sites.length === 0 ? 'users.noSitesYet' : 'users.chooseSites';

  const handleToggle = (id: string): void =>
    onChange(siteIds.includes(id) ? siteIds.filter((other) => other !== id) : [...siteIds, id]);

  return (
    <Field
      label={t('users.sites')}
      hint={count > 0 ? t('users.siteCount', { count }) : t(whenNone)}
    >
      {sites.length > MOST_WITHOUT_SEARCH && (
        <SearchField label={t('users.searchSites')} value={search} onChangeText={setSearch} />
      )}
      <View style={styles.chips}>
        {sites
          .filter(({ name, city }) => foldText(`${name} ${city}`).includes(wanted))
          .map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              icon={siteIds.includes(id) ? 'check' : 'plus'}
              selected={siteIds.includes(id)}
              onPress={() => handleToggle(id)}
              style={styles.chip}
            />
          ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.xs },
  chip: { maxWidth: '100%' },
});
