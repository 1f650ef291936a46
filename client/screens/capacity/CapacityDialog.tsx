import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { PickerField } from '@/components/PickerField';
import { Segmented } from '@/components/Segmented';
import { toast } from '@/components/Toast';
import { useAction } from '@/hooks/useAction';
import { useI18n } from '@/hooks/useI18n';
import type { SeenRow } from '@/store/capacity';
import { useAppSelector } from '@/store/hooks';
import { selectSiteData } from '@/store/selectors';
import { bayRating, viewBayLocations } from '@shared/rules/capacity';
import { locationCountOf } from '@shared/rules/capacityCounts';
import { bayIndexOf } from '@shared/rules/ids';
import { bayCode } from '@shared/rules/layout';
import { contentOf, rowOf } from '@shared/rules/siteData';

import { LocationFields } from './LocationFields';
import { TARGETS, useCapacityForm, type Target } from './useCapacityForm';
import { WeightField } from './WeightField';

interface Props {
  siteId: string;
  bayId: string;
  /** The location to start on. Left out, it is the bay's first. */
  locationId?: string;
  onClose: () => void;
}

export function CapacityDialog({ siteId, ...rest }: Props): ReactElement | null {
  const data = useAppSelector((state) => selectSiteData(state, siteId));
  const row = data && rowOf(data, rest.bayId);
  // A sync while the form is open changes neither its fields nor the versions that it edits.
  const [seen] = useState(() => row && { row, content: contentOf(data, row.id) });
  return seen ? <CapacityEditor seen={seen} {...rest} /> : null;
}

type EditorProps = Omit<Props, 'siteId'> & { seen: SeenRow };

function CapacityEditor({ seen, bayId, locationId, onClose }: EditorProps): ReactElement {
  const { t, format } = useI18n();
  const { run, busy, error } = useAction();
  const [target, setTarget] = useState<Target>('location');
  const [chosenId, setChosenId] = useState(locationId);

  const { row, content } = seen;
  const shape = { row, bays: content.bays };
  const bay = bayIndexOf(bayId);
  const locations = viewBayLocations(row, content, bay);
  const location = locations.find(({ id }) => id === chosenId) ?? locations[0]!;
  const form = useCapacityForm(seen, location, target);
  const code = { location: location.code, bay: bayCode(row.code, bay), row: row.code }[target];
  const rating = target === 'row' ? row.ratedCapacityKg : bayRating(shape, bay);
  const count = target === 'row' ? locationCountOf(shape) : locations.length;

  const handleSave = (): void => {
    const command = form.submit();
    if (!command) return;
    void run(command, () => {
      toast.success(t('capacity.edit.saved', { code }));
      onClose();
    });
  };

  return (
    <ConfirmDialog
      title={t('capacity.edit.title')}
      confirmLabel={t('common.save')}
      busy={busy}
      error={error}
      onConfirm={handleSave}
      onClose={onClose}
    >
      <Segmented
        label={t('capacity.edit.appliesTo')}
        options={TARGETS.map((value) => ({ value, label: t(`capacity.edit.target.${value}`) }))}
        value={target}
        onChange={setTarget}
      />
      {target === 'location' ? (
        <>
          <PickerField
            label={t('capacity.location')}
            options={locations.map((option) => ({ value: option.id, label: option.code }))}
            value={location.id}
            onChange={setChosenId}
          />
          <LocationFields
            form={form}
            location={location}
            inherited={rating}
            onSubmit={handleSave}
          />
        </>
      ) : (
        <>
          <WeightField
            form={form}
            weight="ratedCapacityKg"
            initial={null}
            hint={rating ? t('capacity.edit.current', { weight: format.kg(rating) }) : undefined}
            onSubmit={handleSave}
          />
          <Notice
            kind="warning"
            message={t(`capacity.edit.replaces.${target}`, {
              code,
              total: t('capacity.locations', { count }),
            })}
          />
        </>
      )}
    </ConfirmDialog>
  );
}
