import type { FieldType } from '@/domain/schemas/field-value';

/** Offered when making a custom field. */
export const FIELD_IDEAS: { name: string; type: FieldType }[] = [
  { name: 'Age', type: 'range' },
  { name: 'Birthday', type: 'partialDate' },
  { name: 'Other names', type: 'list' },
  { name: 'Favourite colour', type: 'color' },
  { name: 'Comfort food', type: 'text' },
  { name: 'Playlist', type: 'link' },
  { name: 'Can drive', type: 'yesNo' },
  { name: 'Closest to', type: 'alter' },
];
