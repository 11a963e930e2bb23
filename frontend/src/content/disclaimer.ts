export const DISCLAIMER =
  'This app is an organiser. It is not a medical, therapy, diagnostic or clinical product, and it gives no medical advice. In an emergency, contact your local emergency services.';
