import type { ReactElement } from 'react';
import { TextField } from './TextField';

/** The server validates addresses, and refuses an invalid one with `invalid_request`. */
export const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

interface EmailFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  error?: string;
  autoFocus?: boolean;
}

export function EmailField({ onSubmit, ...fieldProps }: EmailFieldProps): ReactElement {
  return (
    <TextField
      label="Email address"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      onSubmitEditing={() => onSubmit()}
      {...fieldProps}
    />
  );
}
