import { deleteOf, type RecordKey } from '@pilates/core';
import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSave } from '../../data/useSave';
import { useRoutes } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { useAsk } from '../../ui/questions';

interface DeleteMenuProps {
  record: RecordKey;
  warning: string;
  /** Gentler actions, offered above Delete. */
  others?: { label: string; onPress: () => unknown }[];
  /** Goes back by default. */
  onDeleted?: () => void;
}

export function DeleteMenu({ record, warning, others = [], onDeleted }: DeleteMenuProps): ReactNode {
  const { t } = useTranslation();
  const routes = useRoutes();
  const save = useSave();
  const ask = useAsk();
  const label = t('common.delete');
  async function remove(): Promise<void> {
    if (await save([deleteOf(record.kind, record.id)])) (onDeleted ?? routes.goBack)();
  }
  const confirm = (): void =>
    ask({ title: label, message: warning, answers: [{ label, danger: true, onPress: remove }] });
  return (
    <Button
      look="bare"
      iconOnly
      icon={EllipsisIcon}
      label={t('common.more')}
      onPress={() => ask({ title: t('common.more'), answers: [...others, { label, danger: true, onPress: confirm }] })}
    />
  );
}
