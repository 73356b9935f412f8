@media print {
  body {
    padding: 0;
    background: none;
  }

  .background,
  .disclosures,
  .hint,
  form,
  nav {
    display: none;
  }

  .card,
  .summary {
    background: none;
    box-shadow: none;
    color: inherit;
  }

  li,
  .payment-option {
    break-inside: avoid;
  }
}
