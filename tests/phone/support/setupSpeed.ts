import * as React from "react";

// Bookkeeping that no test reads.

// React takes a stack trace for each element, until it has 10,000 in a second, to word its warnings.
Object.defineProperty(
  Reflect.get(
    React,
    "__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE",
  ),
  "recentlyCreatedOwnerStacks",
  { get: () => Infinity, set() {} },
);

// The preset's clock is a spy, which would keep each of React's million calls.
performance.now = Date.now;
