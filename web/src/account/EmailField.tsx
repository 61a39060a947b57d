import type { ComponentProps } from "react";

import { TextField } from "../ui/TextField";

export function EmailField(props: Omit<ComponentProps<typeof TextField>, "label">) {
  return <TextField label="Email" type="email" autoComplete="username" {...props} />;
}
