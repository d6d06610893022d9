export function refuse(option: string, value: string | undefined, wanted: string): never {
  throw new Error(`--${option} ${value === undefined ? 'is missing; it must be' : `is "${value}" but must be`} ${wanted}`)
}

export function oneOf<Name extends string>(option: string, value: string | undefined, names: readonly Name[]): Name {
  return names.find(name => name === value) ?? refuse(option, value, `one of ${names.join(', ')}`)
}
