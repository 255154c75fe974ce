import { configureGlobal } from "fast-check";

configureGlobal({ seed: 120240 });
