import { isPlausibleTax, isTotal } from './findFigures';

/**
 * Computes a total that is illegible on the paper: payment minus change, if a net and a tax add up
 * to it too, or else subtotal plus tax where no total was read. Returns no figure or one.
 */
export function inferMissingTotal(figures) {
  const findFirst = (...roles) => figures.find(({ role }) => roles.includes(role));
  const printedCents = new Set(figures.map(({ cents }) => cents));
  const toFigures = (source, cents) =>
    printedCents.has(cents) ? [] : [{ ...source, cents, role: 'total', isInferred: true }];
  const isNetPlusTax = (cents) =>
    [...printedCents].some(
      (tax) => printedCents.has(cents - tax) && isPlausibleTax(tax, cents - tax),
    );

  const [payment, change] = [findFirst('payment'), findFirst('change')];
  if (payment && change && isNetPlusTax(payment.cents - change.cents)) {
    return toFigures(payment, payment.cents - change.cents);
  }
  const [net, tax] = [findFirst('net', 'subtotal'), findFirst('tax')];
  const lacksTotal = !payment && !figures.some(isTotal);
  return lacksTotal &&
    net &&
    tax &&
    net.row.next === tax.row &&
    isPlausibleTax(tax.cents, net.cents)
    ? toFigures(net, net.cents + tax.cents)
    : [];
}
