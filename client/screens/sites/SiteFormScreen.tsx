import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormScroll } from '@/components/FormScroll';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { toast } from '@/components/Toast';
import { Spacing } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useI18n } from '@/hooks/useI18n';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { OfflineBanner } from '@/navigation/OfflineBanner';
import { useAppSelector } from '@/store/hooks';
import { selectSiteData } from '@/store/selectors';
import { createSite, editSite } from '@/store/sites';
import type { RootScreenProps } from '@/types/routes';

import { DeleteSiteButton } from './DeleteSiteButton';
import { readSite, typedSite, type TypedSite } from './siteForm';

export function SiteFormScreen({ navigation, route }: RootScreenProps<'SiteForm'>): ReactElement {
  const { t, format } = useI18n();
  const { run, busy, error } = useAction();
  const current = useAppSelector(
    (state) => selectSiteData(state, route.params?.siteId ?? '')?.site,
  );
  // An edit is made against the site as it was when the form opened.
  const [site] = useState(current);
  const [untouched] = useState(() => typedSite(site, format.typed));
  const [typed, setTyped] = useState(untouched);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { question, allowLeaving } = useLeaveGuard(!shallowEqual(typed, untouched));
  const { fields, readings } = readSite(t, typed);

  const finish = (message: string, leave: () => void): void => {
    toast.success(message);
    allowLeaving();
    leave();
  };

  const handleCreated = (siteId: string): void =>
    finish(t('common.saved'), () => navigation.replace('Site', { siteId, screen: 'Layout' }));

  const handleSave = (): void => {
    setWasSubmitted(true);
    if (!fields) return;
    if (site) void run(editSite(site, fields), () => finish(t('common.saved'), navigation.goBack));
    else void run(createSite(fields), handleCreated);
  };

  const bind = (field: keyof TypedSite): ComponentProps<typeof TextField> => ({
    label: t(`sites.${field}`),
    value: typed[field],
    error: wasSubmitted ? readings[field].error : null,
    onChangeText: (text) => setTyped((before) => ({ ...before, [field]: text })),
  });

  const footer = (
    <>
      {error !== null && <Notice kind="error" message={error} />}
      <Button label={t(site ? 'common.save' : 'sites.create')} busy={busy} onPress={handleSave} />
    </>
  );

  return (
    <Screen
      title={t(site ? 'sites.editSite' : 'sites.newSite')}
      subtitle={site?.name}
      onBack={navigation.goBack}
      banner={<OfflineBanner />}
    >
      <FormScroll footer={footer}>
        <Card>
          <TextField {...bind('name')} autoCapitalize="words" autoFocus={!site} />
          <TextField {...bind('city')} autoCapitalize="words" />
          <View style={styles.pair}>
            <TextField {...bind('widthM')} unit="m" inputMode="decimal" style={styles.half} />
            <TextField {...bind('depthM')} unit="m" inputMode="decimal" style={styles.half} />
          </View>
          <Text variant="detail" color="textSecondary">
            {t('sites.floorHint')}
          </Text>
          <TextField
            {...bind('mediumDueDays')}
            hint={t('sites.mediumHint')}
            unit={t('sites.days')}
            inputMode="numeric"
          />
        </Card>
        {site && (
          <DeleteSiteButton
            site={site}
            onDeleted={() => finish(t('sites.deleted'), () => navigation.popTo('Sites'))}
          />
        )}
      </FormScroll>
      {question}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: Spacing.md, marginBottom: Spacing.xs - Spacing.md },
  half: { flex: 1 },
});
