{# Tables and inline styles: mail clients drop style sheets and most layout properties. #}
<!doctype html>
<html lang="fr">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ email.subject }}</title>
</head>
<body style="margin: 0; background: #F6F8FB;">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background: #F6F8FB;">
    <tr>
      <td align="center" style="padding: 24px 12px;">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0"
          style="max-width: 540px; font: 16px/24px Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif; color: #0F172A; text-align: left; word-break: break-word;">
          <tr>
            <td style="padding: 20px 24px; border-radius: 16px 16px 0 0; background: #2563EB; color: #FFFFFF; font-size: 18px; font-weight: 600;">
              {{ email.company_name }}
            </td>
          </tr>
          <tr>
            <td style="padding: 28px 24px; border: 1px solid #E2E8F0; border-top: 0; border-radius: 0 0 16px 16px; background: #FFFFFF;">
              <h1 style="margin: 0 0 16px; font-size: 22px; line-height: 30px;">{{ email.heading }}</h1>
              {% for paragraph in email.paragraphs %}
              <p style="margin: 0 0 16px; white-space: pre-line;">{{ paragraph }}</p>
              {% endfor %}
              {% if email.summary_rows %}
              <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin: 24px 0; border-radius: 12px; background: #F1F5F9;">
                {% for label, value in email.summary_rows %}
                <tr>
                  {% if loop.first %}
                  <td colspan="2" style="padding: 16px;">
                    <div style="color: #5B6B82; font-size: 14px; line-height: 20px;">{{ label }}</div>
                    <div style="font-size: 26px; line-height: 34px; font-weight: 700;">{{ value }}</div>
                  </td>
                  {% else %}
                  <td style="padding: 10px 0 10px 16px; border-top: 1px solid #E2E8F0; color: #5B6B82; font-size: 14px; white-space: nowrap;">{{ label }}</td>
                  <td align="right" style="padding: 10px 16px; border-top: 1px solid #E2E8F0; font-size: 14px; line-height: 20px; font-weight: 600;">{{ value }}</td>
                  {% endif %}
                </tr>
                {% endfor %}
              </table>
              {% endif %}
              {% if email.button %}
              <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin: 0 0 24px;">
                <tr>
                  <td align="center" style="border-radius: 26px; background: #2563EB;">
                    <a href="{{ email.button.url }}" style="display: block; padding: 14px 24px; color: #FFFFFF; font-weight: 600; text-decoration: none;">{{ email.button.label }}</a>
                  </td>
                </tr>
              </table>
              {% endif %}
              {% if links %}
              <p style="margin: 0 0 16px;">
                Documents à télécharger&nbsp;:
                {% for link in links %}
                <br><a href="{{ link.url }}" style="color: #2563EB;">{{ link.label }}</a>
                {% endfor %}
              </p>
              {% endif %}
              <p style="margin: 0;">Cordialement,<br><strong>{{ email.company_name }}</strong></p>
            </td>
          </tr>
          {% if email.reply_to %}
          <tr>
            <td align="center" style="padding: 16px 24px; color: #5B6B82; font-size: 13px; line-height: 20px;">
              Une question&nbsp;? Répondez simplement à cet e-mail.
            </td>
          </tr>
          {% endif %}
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
