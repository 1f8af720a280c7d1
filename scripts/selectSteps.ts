/** Returns the entries of `steps` that the command line names, or all of them when it names none. */
export function selectSteps<Step>(steps: Record<string, Step>): [string, Step][] {
  const requestedNames = process.argv.slice(2);
  const unknownName = requestedNames.find(name => !Object.hasOwn(steps, name));
  if (unknownName !== undefined) {
    throw new Error(
      `Unknown step "${unknownName}". The steps are: ${Object.keys(steps).join(', ')}`,
    );
  }
  return Object.entries(steps).filter(
    ([name]) => requestedNames.length === 0 || requestedNames.includes(name),
  );
}
