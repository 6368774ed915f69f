import { expect, test } from 'vitest';

import { buildOffer } from '../../../../core/test/builders';
import { renderErrorPage, renderSharePage } from './render-share-page';

function renderOffer(overrides) {
  const store = {
    id: 'abc',
    url: 'https://vitrine.test/s/abc',
    kind: 'daily',
    date: '2027-01-07',
    expiresAt: '2027-01-08T00:00:00Z',
    offers: [buildOffer(overrides)],
  };
  return renderSharePage(store, 'vitrine://', Date.parse('2027-01-07T18:30:00Z'));
}

test.each(['name', 'imageUrl'])("markup in an offer's %s is escaped", (field) => {
  const html = renderOffer({ [field]: '"><b>bold</b>' });
  expect(html).toContain('&quot;&gt;&lt;b&gt;bold');
  expect(html).not.toContain('<b>');
});

test('an unknown skin is a placeholder with its price', () => {
  expect(renderOffer({ name: null, imageUrl: null, tier: null })).toContain('New skin (1,775 VP)');
});

test('the page says when the store ends', () => {
  expect(renderOffer()).toContain('Ends in 5 hours');
});

test('a server fault offers Retry and does not call the link unavailable', () => {
  const html = renderErrorPage(503);
  expect(html).toContain('Retry');
  expect(html).not.toContain('no longer available');
});
