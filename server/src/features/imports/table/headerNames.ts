import type { ImportField } from '@dueleaf/domain';

/**
 * Each field's headers in English, Spanish and German, as `normalizeHeader` returns them. If a file
 * has several headers of one field, the one that is listed first gets the field.
 */
// prettier-ignore
export const HEADER_NAMES: Record<ImportField, string[]> = {
  debtorName: [
    'debtor', 'debtor name', 'deudor', 'deudora', 'schuldner', 'schuldnerin', 'borrower',
    'full name', 'nombre completo', 'nombre y apellidos',
    'last name', 'surname', 'apellido', 'apellidos', 'nachname', 'familienname',
    'name', 'nombre', 'customer name', 'client name', 'student name', 'kundenname',
    'customer', 'client', 'student', 'pupil', 'tenant', 'member', 'friend', 'person', 'who',
    'cliente', 'alumno', 'alumna', 'estudiante', 'inquilino', 'socio', 'persona', 'quien',
    'kunde', 'kundin', 'schuler', 'schulerin', 'mieter', 'mitglied', 'wer',
  ],
  firstName: ['first name', 'given name', 'nombre pila', 'vorname'],
  email: [
    'email', 'email address', 'mail', 'correo', 'correo electronico', 'email adresse',
    'mailadresse',
  ],
  phone: [
    'mobile', 'cell', 'movil', 'celular', 'handy', 'handynummer', 'mobil', 'mobilnummer',
    'phone', 'phone number', 'telephone', 'telefono', 'telefon', 'telefonnummer', 'tel', 'whatsapp',
  ],
  title: [
    'title', 'titulo', 'titel', 'description', 'descripcion', 'beschreibung',
    'what for', 'for', 'what', 'reason', 'purpose', 'subject', 'item', 'service',
    'concepto', 'motivo', 'asunto', 'detalle',
    'verwendungszweck', 'zweck', 'wofur', 'grund', 'betreff', 'bezeichnung', 'leistung',
  ],
  amount: [
    'amount', 'importe', 'monto', 'betrag', 'owed', 'owes', 'debe', 'schuldet',
    'total', 'sum', 'suma', 'summe', 'gesamt', 'gesamtbetrag', 'rechnungsbetrag',
    'debt', 'deuda', 'schulden', 'forderung', 'cost', 'coste', 'costo', 'kosten',
    'fee', 'price', 'precio', 'preis', 'value', 'valor', 'cantidad',
  ],
  paid: [
    'amount paid', 'paid amount', 'repaid', 'paid', 'paid on', 'date paid', 'paid date',
    'importe pagado', 'pagado', 'pagada', 'abonado', 'bezahlt', 'gezahlt', 'bezahlt am',
  ],
  outstanding: [
    'outstanding', 'outstanding amount', 'amount outstanding', 'remaining', 'amount due',
    'pendiente', 'importe pendiente', 'saldo pendiente', 'restante',
    'offen', 'offener betrag', 'ausstehend', 'restbetrag', 'rest',
    'balance due', 'balance', 'saldo',
  ],
  currency: ['currency', 'currency code', 'ccy', 'moneda', 'divisa', 'wahrung', 'waehrung'],
  loanDate: [
    'loan date', 'date loan', 'lent on', 'date lent', 'invoice date', 'fecha prestamo',
    'fecha factura', 'geliehen am', 'verliehen am', 'leihdatum', 'darlehensdatum', 'rechnungsdatum',
    'date', 'fecha', 'datum', 'since', 'desde', 'seit', 'when',
  ],
  startDate: ['start date', 'start', 'fecha inicio', 'inicio', 'startdatum', 'beginn'],
  dueDate: [
    'due date', 'date due', 'due on', 'due by', 'pay by', 'deadline', 'due',
    'fecha vencimiento', 'vencimiento', 'vence', 'fecha limite',
    'fallig', 'fallig am', 'faellig', 'falligkeit', 'falligkeitsdatum', 'zahlbar bis', 'frist',
    'zahlungsziel',
  ],
  status: ['status', 'estado', 'zahlungsstatus'],
  notes: [
    'notes', 'note', 'comments', 'comment', 'remarks', 'memo',
    'notas', 'nota', 'comentarios', 'comentario', 'observaciones',
    'notizen', 'notiz', 'bemerkungen', 'bemerkung', 'anmerkungen', 'anmerkung', 'kommentar',
  ],
};
