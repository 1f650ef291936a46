import { useEffect, useState, type ReactElement } from 'react';

import { useI18n } from '@/hooks/useI18n';
import { SiteScreen } from '@/navigation/SiteScreen';
import { MissingFinding } from '@/screens/deficiency/MissingFinding';
import { useFinding } from '@/screens/deficiency/useFinding';
import { editForm, formToEdit } from '@/store/formEditing';
import { useAppDispatch } from '@/store/hooks';
import type { RootScreenProps } from '@/types/routes';
import type { Finding } from '@shared/rules/siteData';
import type { RackRow } from '@shared/schema/layout';

import { FindingFormView } from './FindingFormView';

export function EditDeficiencyScreen({
  route: { params },
  navigation,
}: RootScreenProps<'EditDeficiency'>): ReactElement {
  const { t } = useI18n();
  const found = useFinding(params);
  if (!found) {
    return (
      <SiteScreen title={t('navigation.screen.EditDeficiency')}>
        <MissingFinding />
      </SiteScreen>
    );
  }
  return (
    <Editing
      key={params.deficiencyId}
      {...found}
      isRepaired={params.status === 'repaired'}
      onFinished={() => navigation.goBack()}
    />
  );
}

interface EditingProps {
  finding: Finding;
  row: RackRow;
  isRepaired: boolean;
  onFinished: () => void;
}

function Editing({ isRepaired, ...view }: EditingProps): ReactElement {
  const dispatch = useAppDispatch();
  const [opened] = useState(() =>
    dispatch(formToEdit(view.finding, isRepaired ? { status: 'repaired' } : {})),
  );

  useEffect(() => {
    const isResumed = opened.phase === 'editing';
    if (isResumed && isRepaired) void dispatch(editForm(opened, { status: 'repaired' }));
  }, [dispatch, opened, isRepaired]);

  return <FindingFormView opened={opened} {...view} />;
}
