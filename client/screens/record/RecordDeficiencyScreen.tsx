import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { useI18n } from '@/hooks/useI18n';
import { SiteScreen } from '@/navigation/SiteScreen';
import { selectRowOfBay } from '@/store/finding';
import { formToRecord } from '@/store/formEditing';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { RootScreenProps } from '@/types/routes';
import { bayIndexOf } from '@shared/rules/ids';

import { FindingFormView } from './FindingFormView';
import { UnsavedDrafts } from './UnsavedDrafts';

type Props = RootScreenProps<'RecordDeficiency'>;

export function RecordDeficiencyScreen(props: Props): ReactElement {
  return <Recording key={JSON.stringify(props.route.params)} {...props} />;
}

function Recording({ route: { params }, navigation }: Props): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const { siteId, bayId } = params;
  const row = useAppSelector((state) => selectRowOfBay(state, params));
  const [opened, setOpened] = useState(() => dispatch(formToRecord(params, true)));
  const { formId } = opened.values;
  const inspectionId = params.inspectionId ?? opened.values.inspectionId ?? undefined;

  // A bay that is deleted while its form is open still takes the finding, which brings it back.
  const bay = bayIndexOf(bayId);
  if (!row || !(bay >= 1 && bay <= row.peakBayCount)) {
    return (
      <SiteScreen title={t('navigation.screen.RecordDeficiency')}>
        <EmptyState icon="map-pin" title={t('record.missingBay')} />
      </SiteScreen>
    );
  }

  const handleFinished = (addAnother: boolean): void => {
    if (addAnother) setOpened(dispatch(formToRecord({ siteId, bayId, inspectionId }, false)));
    // An assessment carries on where it was, which may be its checklist.
    else if (params.inspectionId) navigation.goBack();
    else navigation.popTo('Bay', { siteId, bayId });
  };

  return (
    <FindingFormView
      key={formId}
      opened={opened}
      row={row}
      inspectionId={inspectionId}
      onFinished={handleFinished}
    >
      <UnsavedDrafts siteId={siteId} exceptFormId={formId} />
    </FindingFormView>
  );
}
