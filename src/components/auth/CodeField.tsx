import type { ReactElement } from 'react';
import { AppTextInput } from '@/components/ui/forms/AppTextInput';
import { FormField } from '@/components/ui/forms/FormField';
import { getInputFrameClasses } from '@/components/ui/forms/inputClasses';
import { CODE_LENGTH } from '@shared/accountRules';

interface CodeFieldProps {
  code: string;
  onChange: (code: string) => void;
  hasError: boolean;
}

/** One real input, so that paste and autofill work. `maxLength` would cut a pasted "123 456". */
export function CodeField({ code, onChange, hasError }: CodeFieldProps): ReactElement {
  return (
    <FormField label="Sign-in code">
      <AppTextInput
        autoFocus
        variant="code"
        aria-label="Sign-in code"
        placeholder={'–'.repeat(CODE_LENGTH)}
        inputMode="numeric"
        autoComplete="one-time-code"
        maxFontSizeMultiplier={1.5}
        value={code}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        className={`py-3.5 focus:border-link ${getInputFrameClasses(hasError)}`}
      />
    </FormField>
  );
}
