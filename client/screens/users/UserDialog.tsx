import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { DiscardDialog } from '@/components/DiscardDialog';
import { Field } from '@/components/Field';
import { Segmented } from '@/components/Segmented';
import { TextField } from '@/components/TextField';
import { toast } from '@/components/Toast';
import { useAction } from '@/hooks/useAction';
import { useI18n } from '@/hooks/useI18n';
import { readEmail, readText } from '@/i18n/readInput';
import { changedFields } from '@/store/command';
import { editUser, inviteUser } from '@/store/users';
import { can } from '@shared/rules/permissions';
import { ROLES, type Invitation, type User } from '@shared/schema/accounts';
import { LIMITS } from '@shared/schema/limits';

import { SiteChoice } from './SiteChoice';

type Values = Required<Invitation>;

const BLANK: Values = { name: '', email: '', role: 'inspector', siteIds: [], disabled: false };

interface Props {
  /** Left out, the dialog invites someone. */
  user?: User;
  onSaved: (user: User) => void;
  onClose: () => void;
}

export function UserDialog({ user, onSaved, onClose }: Props): ReactElement {
  const { t } = useI18n();
  const { run, busy, error, problem, clearError } = useAction();
  const [values, setValues] = useState<Values>(user ?? BLANK);
  const [wasTried, setWasTried] = useState(false);
  const [asksToDiscard, setAsksToDiscard] = useState(false);

  const set = (changed: Partial<Values>): void => {
    clearError();
    setValues((before) => ({ ...before, ...changed }));
  };
  const name = readText(t, values.name, LIMITS.name);
  const email = readEmail(t, values.email);
  const isEmailTaken = problem?.code === 'email_taken';
  const emailError = isEmailTaken ? error : email.error;
  const isEdited = Object.keys(changedFields<Values>(user ?? BLANK, values)).length > 0;

  const handleSave = (): void => {
    setWasTried(true);
    if (name.error !== undefined || email.error !== undefined) return;
    const fields = { ...values, name: name.value, email: email.value };
    void run(user ? editUser(user, fields) : inviteUser(fields), (saved) => {
      toast.success(user ? t('common.saved') : t('users.invited', { email: saved.email }));
      onSaved(saved);
      onClose();
    });
  };

  return (
    <ConfirmDialog
      title={t(user ? 'users.edit' : 'users.invite')}
      confirmLabel={t(user ? 'common.save' : 'users.sendInvitation')}
      busy={busy}
      error={isEmailTaken ? null : error}
      onConfirm={handleSave}
      onClose={isEdited ? () => setAsksToDiscard(true) : onClose}
    >
      <TextField
        label={t('users.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoFocus={!user}
        value={values.name}
        error={wasTried ? name.error : null}
        onChangeText={(text) => set({ name: text })}
      />
      <TextField
        label={t('users.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        value={values.email}
        error={wasTried ? emailError : null}
        onChangeText={(text) => set({ email: text })}
      />
      <Field label={t('users.role')} hint={t(`users.roleMeaning.${values.role}`)}>
        <Segmented
          label={t('users.role')}
          options={ROLES.map((role) => ({ value: role, label: t(`common.role.${role}`) }))}
          value={values.role}
          onChange={(role) => set({ role })}
        />
      </Field>
      {!can(values.role, 'seeAllSites') && (
        <SiteChoice siteIds={values.siteIds} onChange={(siteIds) => set({ siteIds })} />
      )}
      {user && (
        <Field
          label={t('users.account')}
          hint={values.disabled ? t('users.disabledMeaning') : undefined}
        >
          <Segmented
            label={t('users.account')}
            options={[
              { value: 'active', label: t('users.active') },
              { value: 'disabled', label: t('users.disabled') },
            ]}
            value={values.disabled ? 'disabled' : 'active'}
            onChange={(standing) => set({ disabled: standing === 'disabled' })}
          />
        </Field>
      )}
      <DiscardDialog
        visible={asksToDiscard}
        onDiscard={onClose}
        onClose={() => setAsksToDiscard(false)}
      />
    </ConfirmDialog>
  );
}
