import "../support/seed";
