/* Aligns the button's text with the field's label. */
.permissionButton {
  margin: 2px 0 -10px -16px;
}
