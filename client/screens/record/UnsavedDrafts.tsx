import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useI18n } from '@/hooks/useI18n';
import { selectRowOfBay } from '@/store/finding';
import { selectUnfinishedForms, type FormValues } from '@/store/findingForms';
import { useAppSelector } from '@/store/hooks';
import type { RootNavigation } from '@/types/routes';

import { subjectText } from './subjectText';

interface Props {
  siteId: string;
  /** Given, only this bay's drafts show. */
  bayId?: string;
  exceptFormId?: string;
}

/** A notice for each form that was left unsaved, so that none is forgotten. */
export function UnsavedDrafts({ siteId, bayId, exceptFormId }: Props): ReactElement[] {
  return useAppSelector(selectUnfinishedForms)
    .map(({ values }) => values)
    .filter((draft) => draft.siteId === siteId && draft.formId !== exceptFormId)
    .filter((draft) => !bayId || draft.bayId === bayId)
    .map((draft) => <DraftNotice key={draft.formId} draft={draft} />);
}

function DraftNotice({ draft }: { draft: FormValues }): ReactElement | null {
  const { t } = useI18n();
  const navigation = useNavigation<RootNavigation>();
  const row = useAppSelector((state) => selectRowOfBay(state, draft));
  if (!row) return null;

  const { formId, siteId, bayId, deficiencyId, baseVersion, edits } = draft;
  const handleResume = (): void => {
    if (baseVersion === null)
      navigation.navigate('RecordDeficiency', { siteId, bayId, draftId: formId });
    else navigation.navigate('EditDeficiency', { siteId, deficiencyId });
  };
  return (
    <Notice
      kind="warning"
      icon="edit-3"
      title={t('record.draft.title')}
      message={subjectText(t, row, bayId, edits)}
      action={{ label: t('record.draft.resume'), onPress: handleResume }}
    />
  );
}
