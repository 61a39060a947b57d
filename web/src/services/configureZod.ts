import { z } from "zod";

// Zod otherwise tries `new Function` for its first schema, which the Content-Security-Policy blocks.
z.config({ jitless: true });
