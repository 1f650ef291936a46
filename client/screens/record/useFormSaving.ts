import { useState } from 'react';

import { haptics } from '@/components/haptics';
import { toast } from '@/components/Toast';
import { useAction } from '@/hooks/useAction';
import { useI18n } from '@/hooks/useI18n';
import type { FindingForm } from '@/store/findingForms';
import { saveForm } from '@/store/formSaving';
import type { Deficiency } from '@shared/schema/deficiency';

import type { FormErrors, FormReading } from './readForm';

interface Saveable extends FormReading {
  form: FindingForm;
  finding?: Deficiency;
}

export interface FormSaving {
  save: () => void;
  wasTried: boolean;
  /** Why the last try saved nothing. */
  error: string | null;
  isAskingToLower: boolean;
  confirmLowering: () => void;
  keepHigh: () => void;
}

export function useFormSaving(
  { form, finding, fields, errors }: Saveable,
  inspectionId?: string,
): FormSaving {
  const { t } = useI18n();
  const { run, error } = useAction();
  const [wasTried, setTried] = useState(false);
  const [isAskingToLower, setAskingToLower] = useState(false);

  const write = (): void => {
    setAskingToLower(false);
    if (!fields) return haptics.error();
    const onStored = (): void => toast.success(t('common.saved'));
    void run(saveForm(form, { fields, inspectionId, onStored }));
  };

  const save = (): void => {
    setTried(true);
    if (finding?.priority === 'high' && fields?.priority) setAskingToLower(true);
    else write();
  };

  // The field at fault can be out of view, so it is named beside the Save button too.
  const faulty = (Object.keys(errors) as (keyof FormErrors)[])
    .filter((field) => errors[field])
    .map((field) => t(`record.field.${field}`));
  return {
    save,
    wasTried,
    error: wasTried && !fields ? t('record.incomplete', { fields: faulty.join(', ') }) : error,
    isAskingToLower,
    confirmLowering: write,
    keepHigh: () => setAskingToLower(false),
  };
}
