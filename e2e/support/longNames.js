// Each has 80 characters, the limit of a name.
export const LONG_GUEST_NAME =
  'Maria da Conceição Albuquerque de Vasconcelos e Sousa Wolfeschlegelsteinhausener';
export const LONG_TOUR_NAME =
  'Sintra, Pena Palace, Quinta da Regaleira, Cabo da Roca and Cascais Full-Day Tour';
