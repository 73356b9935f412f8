.payment-option {
  margin-top: 16px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
}

h3 {
  font-size: 1rem;
}

.payment-option .button {
  margin-top: 0;
}

.payment-option dl {
  margin-top: 8px;
}

/* Selecting any part selects the whole value for copying, which needs no script. */
.copyable {
  padding: 12px 10px;
  border-radius: 12px;
  background: var(--neutral-container);
  font-size: 0.875rem;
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

figure img {
  display: block;
  width: 192px;
  margin: 0 auto 6px;
  border: 1px solid var(--border);
  border-radius: 16px;
  image-rendering: pixelated;
}
