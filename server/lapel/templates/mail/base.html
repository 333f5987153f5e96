{#
  Outlook for Windows pads only table cells, and some clients drop <style>. So the layout is tables
  with inline styles, and <style> holds only what a mail can do without.
#}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta name="format-detection" content="telephone=no">
    <title>{{ subject }}</title>
    <style>
      {# These restore the defaults in a client that removes the doctype. #}
      table { color: inherit; font-size: inherit; line-height: inherit; }
      p { margin: 1em 0; }
      {% block styles %}{% endblock %}
      @media (max-width: 400px) {
        .section { padding-left: 20px !important; padding-right: 20px !important; }
      }
    </style>
    <style>
      @media (prefers-color-scheme: dark) {
        .page, .panel { background-color: #0E1524 !important; }
        .card { background-color: #182238 !important; }
        .card, .card a { color: #EEF2FA !important; }
        .secondary, .secondary a { color: #9FADC8 !important; }
        .card .button, .card .button a { background-color: #F2C14E !important; color: #16233F !important; }
      }
    </style>
  </head>
  <body class="page" style="margin: 0; background-color: #F4F6FA;">
    {# An inbox shows this text beside the subject. #}
    <div style="display: none;">{% block preheader %}{% endblock %}</div>
    <div role="article" lang="en" style="padding: 24px 12px;">
      <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 560px; table-layout: fixed; word-wrap: break-word; font-family: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; font-size: 15px; line-height: 22px;">
        <tr>
          <td class="section" style="padding: 20px 28px; background-color: #24375C; border-bottom: 4px solid #F2C14E; border-radius: 20px 20px 0 0;">
            <table role="presentation" cellpadding="0" cellspacing="0">
              <tr>
                {% if organization.logo_url %}
                <td style="padding-right: 12px;"><img src="{{ public_url }}{{ organization.logo_url }}" alt="" width="36" style="display: block; border-radius: 18px;"></td>
                {% endif %}
                <td style="color: #FFFFFF; font-size: 17px; font-weight: bold; word-break: break-word;">{{ organization.name }}</td>
              </tr>
            </table>
          </td>
        </tr>
        <tr>
          <td class="section card" style="padding: 28px 28px 12px; background-color: #FFFFFF; border-radius: 0 0 20px 20px; color: #16233F;">
            <h1 style="margin: 0 0 12px; font-size: 22px; line-height: 28px;">{% block heading %}{{ subject }}{% endblock %}</h1>
            {% block content %}{% endblock %}
          </td>
        </tr>
        <tr>
          <td class="secondary" align="center" style="padding: 8px 28px; color: #586784; font-size: 13px;">
            {% if organization.support_email %}
            <p>Questions? Write to <a href="mailto:{{ organization.support_email }}" style="color: #586784;">{{ organization.support_email }}</a>.</p>
            {% endif %}
            {% if unsubscribe_path %}
            <p><a href="{{ public_url }}{{ unsubscribe_path }}" style="color: #586784;">Unsubscribe</a></p>
            {% endif %}
          </td>
        </tr>
      </table>
    </div>
  </body>
</html>
