{# An A4 page is too small to read on a phone and is no text for a screen reader, so its content is repeated here. #}
<section>
  <h2>Travaux</h2>
  <div class="card rows">
    <ul class="rows">
      {% for line in document.lines %}
      <li class="line">
        <span class="user-text">{{ line.label }}</span>
        <span class="secondary">
          {{ line.qty|quantity }}&nbsp;{{ line.unit }}{{ "s" if line.unit == "forfait" and line.qty >= 2 else "" }} × {{ line.unit_price_ht|money }}
          {% if document.vat_regime == "standard" %}· TVA&nbsp;{{ line.vat_rate|percent }}{% endif %}
        </span>
        <strong class="figures">{{ line|line_total|money }}&nbsp;<small>HT</small></strong>
      </li>
      {% endfor %}
    </ul>
    <dl class="totals">
      {% for label, amount in subtotal_rows %}
      <div><dt>{{ label }}</dt><dd class="figures">{{ amount|money }}</dd></div>
      {% endfor %}
      <div class="grand-total"><dt>Total {{ tax_suffix }}</dt><dd class="figures">{{ quote.total_ttc|money }}</dd></div>
      {% for label, amount in mentions.list_deposit_amounts(document) %}
      <div><dt>{{ label }}</dt><dd class="figures">{{ amount|money }}</dd></div>
      {% endfor %}
    </dl>
    <details>
      <summary>Conditions et mentions légales</summary>
      {% set vat_mention = ("TVA", mentions.VAT_REGIME_MENTIONS.get(document.vat_regime)) %}
      {% set terms = [("Chantier", document.site_address)] + mentions.list_schedule(document) + mentions.list_quote_terms(document) %}
      {% for label, text in terms + [vat_mention] + mentions.list_closing_mentions(document) if text %}
      <p class="secondary user-text"><strong>{{ label }}&nbsp;:</strong> {{ text }}</p>
      {% endfor %}
    </details>
  </div>
</section>
