// Tells page.css how much room a scroll bar takes. Where it floats over the content, that is none.
const probe = document.body.appendChild(document.createElement('div'));
probe.style.cssText =
  'overflow: auto; scrollbar-gutter: stable; scrollbar-width: thin';
const gutter = probe.offsetWidth - probe.clientWidth;
document.documentElement.style.setProperty('--gutter', `${gutter}px`);
probe.remove();

export {};
