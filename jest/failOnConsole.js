const { format } = require("node:util");

let messages = [];

beforeEach(() => {
  messages = [];
  for (const level of ["error", "warn"]) {
    console[level] = (...values) => messages.push(`console.${level}: ${format(...values)}`);
  }
});

afterEach(() => {
  if (messages.length > 0) throw new Error(messages.join("\n\n"));
});
