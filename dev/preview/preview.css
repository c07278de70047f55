/* A phone draws neither scroll bars that take space nor a focus ring around text inputs. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}
