// Each has 80 characters, the limit of a name.
export const LONG_GUEST_NAME =
  'Maria da Conceição Albuquerque de Vasconcelos e Sousa Wolfeschlegelsteinhausener';
export const LONG_TOUR_NAME =
  'Sintra, Pena Palace, Quinta da Regaleira, Cabo da Roca and Cascais Full-Day Tour';

// 200 characters, the limit of a remark.
export const LONG_REMARK =
  'Two folding wheelchairs and one guide dog. Severe nut allergy: the group leader carries an EpiPen. Pick up at the side entrance of Hotel Avenida at 08:35, and drop off at the cruise terminal by 17:30.';
