/* The app's text fields draw their own focus border. */
input:focus,
textarea:focus {
  outline: none;
}
