// Refuses an oversized file before it is sent. The server enforces the same limit.
const input = document.querySelector('[data-max-bytes]');
input.addEventListener('change', () => {
  const isTooLarge = input.files[0]?.size > Number(input.dataset.maxBytes);
  input.setCustomValidity(isTooLarge ? input.dataset.tooLargeMessage : '');
  if (isTooLarge) input.reportValidity();
});
