import { useIsFocused } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { FormScroll } from '@/components/FormScroll';
import { Notice } from '@/components/Notice';
import { toast } from '@/components/Toast';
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
import { subjectText } from './subjectText';
import { useFormSaving } from './useFormSaving';

interface Props {
  opened: FindingForm;
  row: RackRow;
  finding?: Finding;
  inspectionId?: string;
  /** Called once the form is saved or discarded. */
  onFinished: (wantsAnother: boolean) => void;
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
  const form = useAppSelector((state) => selectCurrentForm(state, opened));
  // The fields take no input during a Save, so they are not rendered again for each of its steps.
  const entered = useAppSelector(
    (state) => selectCurrentForm(state, opened),
    (before, now) => before === now || !acceptsInput(now),
  );
  const reading = readForm(t, entered, finding);
  const saving = useFormSaving({ ...reading, form, finding }, inspectionId);
  const [cameraKind, setCameraKind] = useState<PhotoKind | null>(null);
  const wantsAnother = useRef(false);
  const { bayId } = finding ?? form.values;
  const edit = useCallback<OpenForm['edit']>(
    (edits) => void dispatch(editForm(opened, edits)),
    [dispatch, opened],
  );
  const showsErrors = saving.wasTried && !reading.fields;
  const open: OpenForm = {
    ...reading,
    errors: showsErrors ? reading.errors : {},
    form: entered,
    finding,
    row,
    bayId,
    inspectionId,
    edit,
  };

  const isOver = useIsFocused() && form.phase === 'finished';
  const finish = useEffectEvent(() => onFinished(wantsAnother.current));
  useEffect(() => {
    if (isOver) finish();
  }, [isOver]);

  const remind = useEffectEvent(
    () => form.phase === 'editing' && toast.info(t('record.draft.kept')),
  );
  useEffect(() => () => void remind(), []);

  const handleSave = (another: boolean): void => {
    wantsAnother.current = another;
    Keyboard.dismiss();
    saving.save();
  };
  const handleCamera = (kind: PhotoKind): void => {
    Keyboard.dismiss();
    setCameraKind(kind);
  };

  const isSaving = form.phase === 'saving';
  const saveButton = (
    <Button
      icon="check"
      label={t('common.save')}
      busy={isSaving}
      onPress={() => handleSave(false)}
      style={styles.save}
    />
  );
  const saveError = saving.error !== null && <Notice kind="error" message={saving.error} />;
  const footer = (
    <>
      {saveError || (form.isAtRisk && <Notice kind="warning" message={t('record.draft.atRisk')} />)}
      <View style={styles.buttons}>
        {!finding && (
          <Button
            variant="secondary"
            label={t('record.saveAndAdd')}
            disabled={isSaving}
            onPress={() => handleSave(true)}
            style={styles.another}
          />
        )}
        {saveButton}
      </View>
    </>
  );

  return (
    <FormContext value={open}>
      <View aria-hidden={!!cameraKind} style={[styles.fill, cameraKind && styles.covered]}>
        <SiteScreen
          title={t(`navigation.screen.${finding ? 'Edit' : 'Record'}Deficiency`)}
          subtitle={subjectText(t, row, bayId)}
          actions={<DiscardDraftButton form={form} />}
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
            form={form}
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
        visible={saving.isAskingToLower}
        title={t('record.lower.title')}
        message={t('record.lower.message')}
        confirmLabel={t('record.lower.confirm')}
        onConfirm={saving.confirmLowering}
        onClose={saving.keepHigh}
      />
    </FormContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  covered: { pointerEvents: 'none', ...Platform.select({ web: { visibility: 'hidden' } }) },
  buttons: { flexDirection: 'row', gap: Spacing.sm },
  save: { flexGrow: 3 },
  another: { flexGrow: 1, flexShrink: 1 },
});
