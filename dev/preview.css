/* The app's text fields draw their own focus border. */
input:focus,
textarea:focus {
  outline: none;
}

/* On a phone, a covered screen keeps its layout and is not drawn. Under `display: none`, its list would measure 0 and lose its rows. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
