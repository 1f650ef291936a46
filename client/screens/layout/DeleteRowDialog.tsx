import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { toast } from '@/components/Toast';
import { useAction } from '@/hooks/useAction';
import { useI18n } from '@/hooks/useI18n';
import { filtersReset } from '@/store/filters';
import { useAppDispatch } from '@/store/hooks';
import { deleteRow } from '@/store/layout';
import type { SiteTabProps } from '@/types/routes';
import { rowKeyOf } from '@shared/rules/ids';
import type { RackRow } from '@shared/schema/layout';

interface Props {
  row: RackRow;
  onClose: () => void;
}

export function DeleteRowDialog({ row, onClose }: Props): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const navigation = useNavigation<SiteTabProps<'Layout'>['navigation']>();
  const { run, busy, error, problem } = useAction();
  const { code } = row;

  const handleDelete = (): void =>
    void run(deleteRow(row), () => {
      toast.success(t('layout.remove.done', { code }));
      onClose();
    });
  const showFindings = {
    label: t('layout.remove.showFindings'),
    onPress(): void {
      onClose();
      dispatch(filtersReset({ siteId: row.siteId, rows: [rowKeyOf(row.id)] }));
      navigation.navigate('Deficiencies');
    },
  };

  return (
    <ConfirmDialog
      destructive
      icon="trash-2"
      tone="high"
      title={t('layout.remove.title', { code })}
      message={t('layout.remove.message', { count: row.bayCount })}
      confirmLabel={t('layout.remove.confirm')}
      busy={busy}
      onConfirm={handleDelete}
      onClose={onClose}
    >
      {error && (
        <Notice
          kind="error"
          message={error}
          action={problem?.code === 'has_unresolved' ? showFindings : undefined}
        />
      )}
    </ConfirmDialog>
  );
}
