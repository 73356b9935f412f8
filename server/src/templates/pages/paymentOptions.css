.payment-option {
  margin-top: 16px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
}

.payment-option h3 {
  font-size: 1rem;
}

.payment-option .button {
  margin-top: 0;
}

.payment-option dl {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 12px;
  margin-top: 8px;
}

/* One tap selects a whole value for copying, which needs no script. */
.payment-option dl:not(.detail-instructions) dd {
  font-size: 0.9375rem;
  font-weight: 600;
  -webkit-user-select: all;
  user-select: all;
}

figure {
  margin-top: 16px;
  color: var(--secondary);
  font-size: 0.8125rem;
  text-align: center;
}

figure svg {
  display: block;
  width: 184px;
  margin: 0 auto 6px;
  border: 1px solid var(--border);
  border-radius: 16px;
}
