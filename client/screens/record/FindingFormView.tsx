import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { FormScroll } from '@/components/FormScroll';
import { Notice } from '@/components/Notice';
import { TwoPane } from '@/components/TwoPane';
import { Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { SiteScreen } from '@/navigation/SiteScreen';
import { ElevationPane } from '@/screens/deficiency/ElevationPane';
import { selectCurrentForm, type FindingForm } from '@/store/findingForms';
import { acceptsInput, editForm } from '@/store/formEditing';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { Finding } from '@shared/rules/siteData';
import type { PhotoKind } from '@shared/schema/deficiency';
import type { RackRow } from '@shared/schema/layout';

import { Camera } from './Camera';
import { DiscardDraftButton } from './DiscardDraftButton';
import { FormContext, type OpenForm } from './FormContext';
import { FormFields } from './FormFields';
import { readForm } from './readForm';
import { SaveAndAddButton, SaveButton } from './SaveButton';
import { subjectText } from './subjectText';
import { useFormExit } from './useFormExit';
import { useFormSaving } from './useFormSaving';

interface Props {
  opened: FindingForm;
  row: RackRow;
  finding?: Finding;
  inspectionId?: string;
  /** Called once the form is saved or discarded. */
  onFinished: (addAnother: boolean) => void;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function FindingFormView({
  opened,
  row,
  finding,
  inspectionId,
  onFinished,
  children,
}: Props): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  // The fields take no input during a Save, so its state changes do not re-render them.
  const form = useAppSelector(
    (state) => selectCurrentForm(state, opened),
    (previous, next) => previous === next || !acceptsInput(next),
  );
  const reading = useMemo(() => readForm(t, form, finding), [t, form, finding]);
  const { save, wasTried, error, isAskingToLower, confirmLowering, keepHigh } = useFormSaving(
    { ...reading, form, finding },
    inspectionId,
  );
  const [cameraKind, setCameraKind] = useState<PhotoKind | null>(null);
  const shouldAddAnother = useRef(false);
  useFormExit(opened, () => onFinished(shouldAddAnother.current));

  const { bayId } = finding ?? form.values;
  const edit = useCallback<OpenForm['edit']>(
    (edits) => void dispatch(editForm(opened, edits)),
    [dispatch, opened],
  );
  const showsErrors = wasTried && !reading.fields;
  const openForm = useMemo(
    (): OpenForm => ({
      ...reading,
      errors: showsErrors ? reading.errors : {},
      form,
      finding,
      row,
      bayId,
      inspectionId,
      edit,
    }),
    [reading, showsErrors, form, finding, row, bayId, inspectionId, edit],
  );

  const handleSave = (addAnother: boolean): void => {
    shouldAddAnother.current = addAnother;
    Keyboard.dismiss();
    save();
  };
  const handleCamera = (kind: PhotoKind): void => {
    Keyboard.dismiss();
    setCameraKind(kind);
  };

  const saveButton = <SaveButton onPress={() => handleSave(false)} />;
  const saveError = error !== null && <Notice kind="error" message={error} />;
  const footer = (
    <>
      {saveError || (form.isAtRisk && <Notice kind="warning" message={t('record.draft.atRisk')} />)}
      <View style={styles.buttons}>
        {!finding && <SaveAndAddButton onPress={() => handleSave(true)} />}
        {saveButton}
      </View>
    </>
  );

  return (
    <FormContext value={openForm}>
      <View aria-hidden={!!cameraKind} style={[styles.fill, cameraKind && styles.covered]}>
        <SiteScreen
          title={t(`navigation.screen.${finding ? 'Edit' : 'Record'}Deficiency`)}
          subtitle={subjectText(t, row, bayId)}
          actions={<DiscardDraftButton />}
        >
          <TwoPane
            main="right"
            leftShare={0.38}
            left={
              <ElevationPane
                title={t('record.tapPart')}
                siteId={row.siteId}
                bayId={bayId}
                componentType={reading.entries.componentType}
                componentPosition={reading.entries.componentPosition}
                onPressPart={edit}
              />
            }
            right={
              <FormScroll footer={footer}>
                {opened.phase === 'editing' && (
                  <Notice kind="info" icon="edit-3" message={t('record.draft.restored')} />
                )}
                {children}
                <FormFields onCamera={handleCamera} />
              </FormScroll>
            }
          />
        </SiteScreen>
      </View>
      {/* Not a modal: iOS could then show neither a dialog nor a toast over it. */}
      {cameraKind && (
        <View style={StyleSheet.absoluteFill}>
          <Camera
            kind={cameraKind}
            subject={subjectText(t, row, bayId, reading.entries)}
            saveButton={reading.fields && saveButton}
            saveError={reading.fields && saveError}
            onClose={() => setCameraKind(null)}
          />
        </View>
      )}
      <ConfirmDialog
        destructive
        visible={isAskingToLower}
        title={t('record.lower.title')}
        message={t('record.lower.message')}
        confirmLabel={t('record.lower.confirm')}
        onConfirm={confirmLowering}
        onClose={keepHigh}
      />
    </FormContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  covered: { pointerEvents: 'none', ...Platform.select({ web: { visibility: 'hidden' } }) },
  buttons: { flexDirection: 'row', gap: Spacing.sm },
});
