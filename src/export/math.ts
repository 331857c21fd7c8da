import katex from 'katex';

/** TeX as MathML, which needs no fonts or styles of ours. Null where it is not valid TeX. */
export function typesetMath(tex: string, display: boolean): string | null {
  try {
    return katex.renderToString(tex, {
      output: 'mathml',
      displayMode: display,
      strict: 'ignore',
      maxSize: 20,
    });
  } catch {
    return null;
  }
}
