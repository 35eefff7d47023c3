export const EMAIL_PATTERN =
  /^[^\s@<>(),;:"\\]{1,64}@(?:[^\s@<>(),;:"\\.]{1,63}\.){1,8}[^\s@<>(),;:"\\.]{2,63}$/;
export const CODE_LENGTH = 6;
export const CODE_PATTERN = new RegExp(`^\\d{${CODE_LENGTH}}$`);
