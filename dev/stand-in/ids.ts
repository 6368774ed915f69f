import { NIL, v5 } from 'uuid';

export const CURRENCY_IDS = {
  premium: '85ad13f7-3d1b-5128-9eb2-7cd8ee0b5741',
  upgrade: 'e59aa87c-4cbf-517a-5983-6e81511be9b7',
  accessory: '85ca954a-41f2-ce94-9b45-8ca3dd39a00d',
};

export const ITEM_TYPE_IDS = {
  skin: 'e7c63390-eda7-46e0-bb7a-a6abdacd2433',
  variant: '3ad1b2b2-acdb-4524-852f-954a76ddae0a',
  buddy: 'dd3bf334-87f3-40bd-b043-682a57a8dc3a',
  spray: 'd5f120f8-ff8c-4aac-92ea-f2b5acbe9475',
  card: '3f296c07-64c3-494c-923b-fe692a4fa1bd',
  title: 'de7caa6b-adf7-4588-bbd1-143831e786c6',
  flex: '03a572de-4234-31ed-d344-ababa488f981',
  currency: 'ea6fcd2e-8373-4137-b1c0-b458947aa86d',
};

/** Returns the same UUID for the same `parts` in every run. */
export function deriveId(...parts: (string | number)[]): string {
  return v5(parts.join('/'), NIL);
}
