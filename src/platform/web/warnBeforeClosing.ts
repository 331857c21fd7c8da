export function warnBeforeClosing(atRisk: () => boolean) {
  const object = (event: Event) => {
    if (atRisk()) event.preventDefault();
  };
  window.addEventListener('beforeunload', object);
  return () => window.removeEventListener('beforeunload', object);
}
