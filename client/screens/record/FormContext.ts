import { createContext, useContext } from 'react';

import { selectCurrentForm, type Entries, type FindingForm } from '@/store/findingForms';
import { useAppSelector } from '@/store/hooks';
import type { Finding } from '@shared/rules/siteData';
import type { RackRow } from '@shared/schema/layout';

import type { FormReading } from './readForm';

/** What the parts of an open form share. Errors are empty until the user tries to save. */
export interface OpenForm extends FormReading {
  /** Not updated during a Save. `useCurrentForm` is. */
  form: FindingForm;
  /** Absent while a new finding is recorded. */
  finding?: Finding;
  row: RackRow;
  bayId: string;
  inspectionId?: string;
  edit: (edits: Partial<Entries>) => void;
}

export const FormContext = createContext<OpenForm | null>(null);

export function useOpenForm(): OpenForm {
  const open = useContext(FormContext);
  if (!open) throw new Error('This part belongs inside a finding’s form.');
  return open;
}

export function useCurrentForm(): FindingForm {
  const { form } = useOpenForm();
  return useAppSelector((state) => selectCurrentForm(state, form));
}
