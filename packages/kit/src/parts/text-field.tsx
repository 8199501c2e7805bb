import { clsx } from 'clsx';
import { use, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { FocusedFieldContext } from '../frames/scroll-area';
import { useUnsavedText } from '../overlays/unsaved-text';
import { palette, TYPE_SCALE } from '../tokens';
import { Field, inputBox, type FieldProps } from './field';
import { Icon, type IconName } from './icon';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'className'> {
  icon?: IconName;
  /** A control at the end of the box, such as a clear button. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, hideLabel, hint, error, counter, icon, trailing, onFocus, onBlur, onChangeText, ...input } = props;
  const [focused, setFocused] = useState(false);
  const [beforeTyping, setBeforeTyping] = useState<string>();
  const field = useRef<View>(null);
  const setFocusedField = use(FocusedFieldContext);
  const text = input.value?.trim() ?? '';
  useUnsavedText(beforeTyping !== undefined && text !== '' && text !== beforeTyping);
  return (
    <Field ref={field} {...{ label, hideLabel, hint, error, counter }}>
      <View className={clsx(inputBox(error, focused), icon && 'pl-3')}>
        {icon && <Icon name={icon} tone="quiet" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={TYPE_SCALE.prose.maxScale}
          keyboardAppearance="dark"
          placeholderTextColor={palette.quiet}
          selectionColor={palette.action}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={clsx(
            'min-w-0 flex-1 self-stretch rounded-control px-3 py-2.5 text-[1rem] text-bright web:outline-none',
            // Longer text scrolls in the box, where the system keeps the caret in view above the keyboard.
            input.multiline && 'max-h-40 min-h-28',
          )}
          onChangeText={(typed) => {
            setBeforeTyping(beforeTyping ?? text);
            onChangeText?.(typed);
          }}
          onFocus={(event) => {
            setFocused(true);
            setFocusedField?.(field);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            setFocusedField?.(null);
            onBlur?.(event);
          }}
          {...input}
        />
        {trailing}
      </View>
    </Field>
  );
}
