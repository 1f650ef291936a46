import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { FormScroll } from '@/components/FormScroll';
import { IconTile } from '@/components/IconTile';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { Sizes, Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/selectors';
import type { RootScreenProps } from '@/types/routes';

import { PreferenceChoice } from './PreferenceChoice';
import { SignOutButton } from './SignOutButton';

// Each in its own language, so that anyone can find theirs.
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'fr', label: 'Français' },
  { value: 'es', label: 'Español' },
] as const;

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const { t } = useI18n();
  const user = useAppSelector(selectUser);

  return (
    <Screen title={t('navigation.screen.Settings')} onBack={navigation.goBack}>
      <FormScroll>
        <Card title={t('settings.thisDevice')}>
          <PreferenceChoice
            name="language"
            label={t('settings.language')}
            options={[{ value: null, label: t('settings.automatic') }, ...LANGUAGE_OPTIONS]}
          />
          <PreferenceChoice
            name="appearance"
            label={t('settings.appearance')}
            options={[
              { value: 'system', label: t('settings.automatic') },
              { value: 'light', label: t('settings.light') },
              { value: 'dark', label: t('settings.dark') },
            ]}
          />
          <PreferenceChoice
            name="photoQuality"
            label={t('settings.photoQuality')}
            hint={t('settings.photoHint')}
            options={[
              { value: 'standard', label: t('settings.standard') },
              { value: 'high', label: t('settings.high') },
            ]}
          />
        </Card>
        {user && (
          <Card>
            <View style={styles.account}>
              <IconTile icon="user" size={Sizes.gloveTarget} />
              <View style={styles.names}>
                <Text variant="cardTitle">{`${user.name} · ${t(`common.role.${user.role}`)}`}</Text>
                <Text variant="detail" color="textSecondary">
                  {user.email}
                </Text>
              </View>
            </View>
            <SignOutButton />
          </Card>
        )}
        <Text variant="detail" color="textSecondary" style={styles.version}>
          {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </FormScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  account: { flexDirection: 'row', alignItems: 'center', gap: Spacing.md },
  names: { flex: 1 },
  version: { textAlign: 'center' },
});
