import { useTranslation } from 'react-i18next';
import { useOverview } from '../../data/overview';
import { useFormat } from '../../i18n/useFormat';
import { useClassTime } from '../classes/useClassTime';

interface Wording {
  field(name: string): string;
  value(name: string, value: unknown): string;
}

const CHOICES: Record<string, string> = {
  status: 'status',
  type: 'classType',
  equipment: 'equipment',
  sex: 'members.sex',
};

/** Puts any stored field and value into her words. */
export function useWording(): Wording {
  const { t } = useTranslation();
  const format = useFormat();
  const classTime = useClassTime();
  const { nameOf } = useOverview();

  function value(name: string, stored: unknown): string {
    if (stored === undefined || stored === null) return t('common.notSet');
    if (Array.isArray(stored)) return stored.map((item) => value(name, item)).join(', ');
    if (typeof stored === 'boolean') return t(stored ? 'sync.yes' : 'sync.no');
    if (typeof stored === 'object')
      return Object.entries(stored)
        .filter(([key]) => key !== 'id')
        .map(([key, part]) => value(key, part))
        .join(' · ');
    const text = String(stored);
    if (name === 'memberId') return nameOf(text);
    if (name === 'packageId') return t('members.packages');
    if (name === 'body') return text.replace(/<[^>]*>/g, ' ').trim();
    if (name === 'startAt') return classTime({ startAt: text, durationMin: 0 });
    if (/(date|Date|On)$/.test(name)) return format.date(text);
    return CHOICES[name] ? t(`${CHOICES[name]}.${text}`, text) : text;
  }
  return { field: (name) => t(`sync.field.${name}`, name), value };
}
