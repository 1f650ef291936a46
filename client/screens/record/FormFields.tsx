import { PermissionStatus, useCameraPermissions } from 'expo-camera';
import type { ReactElement } from 'react';

import { TextField } from '@/components/TextField';
import { useI18n } from '@/hooks/useI18n';
import { photoCount } from '@/store/formPhotos';
import type { PhotoKind } from '@shared/schema/deficiency';
import { LIMITS } from '@shared/schema/limits';

import { CameraDenied } from './CameraDenied';
import { DamageChips } from './DamageChips';
import { ExistingFindings } from './ExistingFindings';
import { useOpenForm } from './FormContext';
import { GapFields } from './GapFields';
import { PartFields } from './PartFields';
import { PhotoField } from './PhotoField';
import { PriorityButtons } from './PriorityButtons';
import { PriorityPicker, StatusFields } from './StandingFields';

const TEXTS = ['description', 'recommendedAction'] as const;

/** What takes only taps comes first, and what needs the keyboard last. */
export function FormFields({ onCamera }: { onCamera: (kind: PhotoKind) => void }): ReactElement {
  const { t } = useI18n();
  const { form, finding, entries, errors, edit } = useOpenForm();
  const showsRepair = entries.status === 'repaired' || photoCount(form, finding, 'repair') > 0;
  const [permission, requestPermission] = useCameraPermissions();
  const isDenied = permission?.status === PermissionStatus.DENIED;

  const handleCamera = async (kind: PhotoKind): Promise<void> => {
    if (permission?.granted || (await requestPermission()).granted) onCamera(kind);
  };

  return (
    <>
      {finding && <StatusFields finding={finding} />}
      {showsRepair && (
        <PhotoField kind="repair" error={errors.repairPhoto} onCamera={handleCamera} />
      )}
      {isDenied && showsRepair && <CameraDenied kind="repair" />}
      <PartFields />
      {!finding && <ExistingFindings />}
      {!finding && <DamageChips />}
      {finding ? <PriorityPicker finding={finding} /> : <PriorityButtons />}
      <PhotoField kind="finding" onCamera={handleCamera} />
      {isDenied && !showsRepair && <CameraDenied kind="finding" />}
      {!finding && <GapFields />}
      {TEXTS.map((field) => (
        <TextField
          multiline
          key={field}
          label={t(`record.field.${field}`)}
          limit={LIMITS[field].max}
          value={entries[field]}
          error={errors[field]}
          onChangeText={(typed) => edit({ [field]: typed })}
        />
      ))}
    </>
  );
}
