import { v4, v5 } from 'uuid';

const DERIVED_ID_NAMESPACE = '6f1d8a52-7c3e-4b0a-9e55-2a4c1d7b9f30';

export const newId = (): string => v4();

/** The same parts give the same id on every device, so two of them offline write one record. */
export const derivedId = (...parts: string[]): string => v5(parts.join('/'), DERIVED_ID_NAMESPACE);
