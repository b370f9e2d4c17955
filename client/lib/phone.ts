const MAINLAND_NUMBER_PATTERN = /^\+33(\d)(\d{2})(\d{2})(\d{2})(\d{2})$/;

/** "+33639981234" gives "06 39 98 12 34". Any other number is returned unchanged. */
export function formatPhoneNumber(phone: string): string {
  return phone.replace(MAINLAND_NUMBER_PATTERN, '0$1 $2 $3 $4 $5');
}
