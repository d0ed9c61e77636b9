import { hasText, sanitizeRichText } from '@pilates/core';
import { useField } from 'formik';
import BoldIcon from 'lucide-react-native/icons/bold';
import ItalicIcon from 'lucide-react-native/icons/italic';
import ListIcon from 'lucide-react-native/icons/list';
import UnderlineIcon from 'lucide-react-native/icons/underline';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '../../forms/fields';
import { Button } from '../../ui/Button';
import { useInputStyles } from '../../ui/Input';
import { Row } from '../../ui/layout';
import { typeScale, useColors } from '../../ui/theme';
import type * as Enriched from 'react-native-enriched-html';

/** The editor is too large to load before Today, and it crashes if first mounted under `React.lazy`. */
function useEnriched(): typeof Enriched | undefined {
  const [loaded, setLoaded] = useState<typeof Enriched>();
  useEffect(() => void import('react-native-enriched-html').then(setLoaded), []);
  return loaded;
}

const asDocument = (html: string): string => `<html>${sanitizeRichText(html)}</html>`;

export function RichText({ html }: { html: string }): ReactNode {
  const library = useEnriched();
  const colors = useColors();
  return (
    library && (
      <library.EnrichedText
        style={{ ...typeScale.body, color: colors.text }}
        htmlStyle={{ ul: { bulletColor: colors.text } }}
      >
        {asDocument(html)}
      </library.EnrichedText>
    )
  );
}

export function RichTextField({ name, label }: { name: string; label: string }): ReactNode {
  const { t } = useTranslation();
  const library = useEnriched();
  const colors = useColors();
  const styles = useInputStyles();
  const editor = useRef<Enriched.EnrichedTextInputInstance>(null);
  const [{ value }, , { setValue }] = useField<string>(name);
  const [initial] = useState(() => (value ? asDocument(value) : undefined));
  return (
    <Field name={name} label={label}>
      <Row>
        <Button iconOnly icon={BoldIcon} label={t('notes.bold')} onPress={() => editor.current?.toggleBold()} />
        <Button iconOnly icon={ItalicIcon} label={t('notes.italic')} onPress={() => editor.current?.toggleItalic()} />
        <Button
          iconOnly
          icon={UnderlineIcon}
          label={t('notes.underline')}
          onPress={() => editor.current?.toggleUnderline()}
        />
        <Button
          iconOnly
          icon={ListIcon}
          label={t('notes.list')}
          onPress={() => editor.current?.toggleUnorderedList()}
        />
      </Row>
      <View style={styles.box}>
        {library && (
          <library.EnrichedTextInput
            ref={editor}
            defaultValue={initial}
            linkRegex={null}
            style={{ minHeight: 240, fontSize: 17, color: colors.text }}
            htmlStyle={{ ul: { bulletColor: colors.text } }}
            onChangeHtml={({ nativeEvent }) => {
              const html = sanitizeRichText(nativeEvent.value);
              void setValue(hasText(html) ? html : '');
            }}
          />
        )}
      </View>
    </Field>
  );
}
