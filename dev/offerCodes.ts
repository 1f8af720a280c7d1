/** The key of the preview and the tests. No phone build contains it. */
export const TEST_OFFER_CODE_KEY = 'tuki-cards-preview-key';

export const TEST_OFFER_CODES = ['7QQ2-ND38-90ED-EATY', 'QR8P-6G8N-AZM0-K4X6'] as const;
