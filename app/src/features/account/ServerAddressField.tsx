import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { serverAddress } from '../../data/transport';
import { Field } from '../../forms/fields';
import { network } from '../../platform/network';
import { preferences } from '../../platform/preferences';
import { Input } from '../../ui/Input';

function asOrigin(typed: string): string {
  const address = typed.normalize('NFKC').trim().replace(/\/+$/, '');
  return address === '' || /^https?:\/\//i.test(address) ? address : `https://${address}`;
}

/** A setting, kept as it is typed, so that signing up and resetting use it too. The web app has no need of it. */
export function ServerAddressField(): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(serverAddress);
  if (network.fixedServerAddress) return null;
  const label = t('account.serverAddress');
  return (
    <Field name="serverAddress" label={label}>
      <Input
        label={label}
        value={typed}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={(text) => {
          setTyped(text);
          preferences.write('serverAddress', asOrigin(text));
        }}
      />
    </Field>
  );
}
