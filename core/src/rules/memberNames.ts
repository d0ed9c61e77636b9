import { disassemble, getChoseong } from 'es-hangul';
import { groupBy } from '../collections';
import type { MemberFields } from '../kinds/members';

type Named = Pick<MemberFields, 'name' | 'reading' | 'phone'>;

const KATAKANA_TO_HIRAGANA = -0x60;

/** Drops case, width, spaces and the choice of kana. Lone jamo skip NFKC, which would turn them into other letters. */
const fold = (text: string): string =>
  text
    .replace(/[^ㄱ-ㅣ]+/g, (run) => run.normalize('NFKC'))
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA));

/** The digits as dialled at home: +82 10 is 010, and +81 90 is 090. */
export const phoneDigits = (phone: string): string =>
  phone
    .replace(/[^\d+]/g, '')
    .replace(/^\+8[12]0?/, '0')
    .replace(/\+/g, '');

/** Prepares the members once, and returns a search that is cheap enough for every keystroke. */
export function memberSearch<T extends Named>(members: readonly T[]): (query: string) => T[] {
  const entries = members.map((member) => {
    const names = [fold(member.name), fold(member.reading ?? '')];
    // Spelling Hangul out in jamo lets a half-typed syllable match: 김한 is on the way to 김하나.
    const spellings = names.flatMap((name) => [disassemble(name), getChoseong(name)]);
    return { member, spellings, digits: phoneDigits(member.phone ?? '') };
  });
  return (query) => {
    const folded = fold(query);
    const spelling = disassemble(folded);
    const digits = /^[\d+().ー-]+$/.test(folded) ? phoneDigits(folded) : '';
    return entries
      .filter(
        (entry) => entry.spellings.some((each) => each.includes(spelling)) || (digits && entry.digits.includes(digits)),
      )
      .map(({ member }) => member);
  };
}

export function sortByName<T extends Named>(members: readonly T[], locale: string): T[] {
  const collator = new Intl.Collator(locale);
  return members
    .map((member) => ({ member, key: fold(member.reading ?? member.name) }))
    .sort((a, b) => collator.compare(a.key, b.key))
    .map(({ member }) => member);
}

/** What to call each member: her name, with the end of her phone number if she has a namesake. */
export function distinctNames(members: readonly (Named & { id: string })[]): Map<string, string> {
  const labels = new Map<string, string>();
  for (const namesakes of groupBy(members, ({ name }) => fold(name)).values()) {
    for (const { id, name, phone } of namesakes) {
      labels.set(id, namesakes.length > 1 && phone ? `${name} (${phoneDigits(phone).slice(-4)})` : name);
    }
  }
  return labels;
}
