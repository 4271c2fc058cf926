{# Mail clients need tables and inline styles, and block images, so the logo is drawn in HTML. #}
{% set header_color = "#374151" if document.is_cancellation else "#064E3B" %}
{% set subheading_color = "#E5E7EB" if document.is_cancellation else "#A7F3D0" %}
{% set caption_style = "font-size:13px;line-height:19px;font-weight:500;color:#5B6472" %}
{% set layout_table %}role="presentation" cellpadding="0" cellspacing="0" border="0"{% endset %}
<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="only light">
  <meta name="format-detection" content="telephone=no, date=no, address=no">
  <title>{{ document.subject }}</title>
</head>
<body style="margin:0;background:#F3F4F6">
  <div style="display:none">{{ document.introduction }}</div>
  <table {{ layout_table }} width="100%" style="background:#F3F4F6">
    <tr>
      <td align="center" style="padding:16px 12px 24px">
        <table {{ layout_table }} width="100%" style="max-width:480px;table-layout:fixed;word-break:break-word;text-align:left;color:#111827;font-family:Manrope,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
          <tr>
            <td style="padding:20px 20px 24px;border-radius:18px 18px 0 0;background:{{ header_color }}">
              <table {{ layout_table }}>
                <tr>
                  <td aria-hidden="true" align="center" width="28" style="border-radius:7px;background:#6EE7B7">
                    <div style="width:2px;height:5px;background:#064E3B"></div>
                    <div style="width:14px;height:14px;border:2px solid #064E3B;border-radius:50%;font-size:11px;line-height:14px;font-weight:800;color:#064E3B">&#10003;</div>
                    <div style="width:2px;height:5px;background:#064E3B"></div>
                  </td>
                  <td style="padding-left:8px;font-size:15px;font-weight:700;color:#FFFFFF">Stump Up</td>
                </tr>
              </table>
              <h1 style="margin:28px 0 0;font-size:26px;line-height:32px;font-weight:800;letter-spacing:-0.4px;color:#FFFFFF">{{ document.heading }}</h1>
              {% if document.subheading %}
              <p style="margin:4px 0 0;font-size:16px;line-height:22px;font-weight:500;color:{{ subheading_color }}">{{ document.subheading }}</p>
              {% endif %}
            </td>
          </tr>
          <tr>
            <td style="padding:20px;border:1px solid #E5E7EB;border-top:0;border-radius:0 0 18px 18px;background:#FFFFFF">
              <p style="margin:0 0 20px;font-size:16px;line-height:24px;font-weight:500">{{ document.introduction }}</p>
              {% if document.code %}
              <p style="margin:0 0 20px;padding:20px 0 20px 8px;border-radius:12px;background:#ECFDF5;text-align:center;font-size:34px;line-height:40px;font-weight:800;letter-spacing:8px;color:#064E3B">{{ document.code }}</p>
              {% endif %}
              {% if document.details %}
              <table cellpadding="0" cellspacing="0" border="0" width="100%" style="margin-bottom:8px;table-layout:fixed">
                {% for detail in document.details %}
                <tr>
                  <th scope="row" align="left" valign="top" width="68" style="padding:14px 0;border-top:1px solid #E5E7EB;{{ caption_style }}">{{ detail.label }}</th>
                  <td align="right" style="padding:12px 0;border-top:1px solid #E5E7EB;font-size:16px;line-height:22px;font-weight:700">
                    {{ detail.value }}
                    {% if detail.caption %}
                    <div style="{{ caption_style }}">{{ detail.caption }}</div>
                    {% endif %}
                  </td>
                </tr>
                {% endfor %}
              </table>
              {% endif %}
              {% if document.link %}
              <table {{ layout_table }} width="100%" style="margin-bottom:16px">
                <tr>
                  <td align="center" height="52" style="border-radius:16px;background:#047857">
                    <a href="{{ document.link.url }}" style="display:block;padding:15px 16px;font-size:16px;line-height:22px;font-weight:700;text-decoration:none;color:#FFFFFF">{{ document.link.label }}</a>
                  </td>
                </tr>
              </table>
              {% endif %}
              <p style="margin:0;{{ caption_style }}">{{ document.note }}</p>
            </td>
          </tr>
          <tr>
            <td align="center" style="padding:16px 20px 0;{{ caption_style }}">{{ document.footer }}</td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
